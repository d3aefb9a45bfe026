import { MAX_ATTRACTION_PHOTOS } from '@bus-ticket-running/contract';
import { Alert, Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../api/client.js';
import { refreshReads } from '../../api/reads.js';
import { Command, Cover, describeError, FilePicker, Pill, Row, Section, t } from '../../kit/index.js';

const GRID = { display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))' };

export function Photos({ attraction: { id, photos } }) {
  const save = useMutation({
    async mutationFn({ file, order = photos }) {
      const added = file ? [(await api.uploadMedia({ file })).url] : [];
      await api.updateAttraction({ id, photos: [...order, ...added], basedOn: { photos } });
    },
    onSettled: refreshReads,
  });
  const without = (url) => photos.filter((other) => other !== url);

  return (
    <Section title={t('attractions.photos')}>
      {save.isError && <Alert severity="error">{describeError(save.error)}</Alert>}
      <Box sx={GRID}>
        {photos.map((url, index) => (
          <Stack key={url} gap={1}>
            <Cover url={url} alt={t('attractions.photoNumber', { number: index + 1 })} />
            <Row sx={{ justifyContent: 'space-between' }}>
              {index === 0 ? (
                <Pill tone="warn">{t('attractions.cover')}</Pill>
              ) : (
                <Button
                  size="small"
                  disabled={save.isPending}
                  onClick={() => save.mutate({ order: [url, ...without(url)] })}
                >
                  {t('attractions.makeCover')}
                </Button>
              )}
              <Command
                endpoint="updateAttraction"
                input={{ id, photos: without(url) }}
                basedOn={{ photos }}
                label={t('common.remove')}
                title={t('attractions.removeThisPhoto')}
                danger
                confirm={() => t('attractions.removePhotoConfirm')}
                done={t('attractions.photoRemoved')}
              />
            </Row>
          </Stack>
        ))}
        {photos.length < MAX_ATTRACTION_PHOTOS && (
          <Box inert={save.isPending}>
            <FilePicker
              label={t('attractions.addAPhoto')}
              accept="image/jpeg,image/png,image/webp"
              onFile={(file) => save.mutate({ file })}
            >
              {save.isPending ? t('attractions.saving') : undefined}
            </FilePicker>
          </Box>
        )}
      </Box>
    </Section>
  );
}
