import { MAX_ATTRACTION_PHOTOS } from '@bus-ticket-running/contract';
import { Alert, Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../api/client.js';
import { refreshReads } from '../../api/reads.js';
import { Command, Cover, describeError, FilePicker, Pill, Row, Section } from '../../kit/index.js';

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
    <Section title="Photos">
      {save.isError && <Alert severity="error">{describeError(save.error)}</Alert>}
      <Box sx={GRID}>
        {photos.map((url, index) => (
          <Stack key={url} gap={1}>
            <Cover url={url} alt={`Photo ${index + 1}`} />
            <Row sx={{ justifyContent: 'space-between' }}>
              {index === 0 ? (
                <Pill tone="warn">Cover</Pill>
              ) : (
                <Button
                  size="small"
                  disabled={save.isPending}
                  onClick={() => save.mutate({ order: [url, ...without(url)] })}
                >
                  Make cover
                </Button>
              )}
              <Command
                endpoint="updateAttraction"
                input={{ id, photos: without(url) }}
                basedOn={{ photos }}
                label="Remove"
                title="Remove this photo?"
                danger
                confirm={() => 'Riders stop seeing it at once.'}
                done="Photo removed"
              />
            </Row>
          </Stack>
        ))}
        {photos.length < MAX_ATTRACTION_PHOTOS && (
          <Box inert={save.isPending}>
            <FilePicker
              label="Add a photo"
              accept="image/jpeg,image/png,image/webp"
              onFile={(file) => save.mutate({ file })}
            >
              {save.isPending ? 'Saving…' : undefined}
            </FilePicker>
          </Box>
        )}
      </Box>
    </Section>
  );
}
