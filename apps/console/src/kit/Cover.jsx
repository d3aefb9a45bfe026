import RunIcon from '@mui/icons-material/DirectionsRun';
import { Box, Button, FormHelperText, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { InputHelperText, useInput } from 'react-admin';
import { api } from '../api/client.js';
import { colors } from './colors.js';
import { FilePicker } from './inputs.jsx';
import { t } from './language.js';
import { describeError } from './wording.js';

const frame = { aspectRatio: '16 / 9', flexShrink: 0, borderRadius: 3, bgcolor: colors.control };

export function Cover({ url, width = '100%', alt = '' }) {
  if (url) return <Box component="img" src={url} alt={alt} sx={{ ...frame, width, objectFit: 'cover' }} />;
  return (
    <Box sx={{ ...frame, width, display: 'grid', placeItems: 'center', color: colors.accent }}>
      <RunIcon />
    </Box>
  );
}

/** The picture is uploaded when it is chosen, and the form keeps its address. */
export function CoverInput({ stacked }) {
  const { field, fieldState } = useInput({ source: 'coverUrl' });
  const upload = useMutation({
    mutationFn: (file) => api.uploadMedia({ file }),
    onSuccess: ({ url }) => field.onChange(url),
  });
  const problem = upload.isError ? describeError(upload.error) : fieldState.error?.message;
  return (
    <Stack
      direction={{ xs: 'column', sm: stacked ? 'column' : 'row' }}
      gap={2}
      alignItems={{ sm: stacked ? 'stretch' : 'start' }}
      sx={{ mb: 1 }}
    >
      {field.value && (
        <Cover url={field.value} alt={t('kit.theCoverPicture')} width={{ xs: '100%', sm: 280 }} />
      )}
      <Box sx={{ flex: 1 }}>
        <FilePicker
          label={t('kit.chooseACoverPicture')}
          accept="image/jpeg,image/png,image/webp"
          onFile={upload.mutate}
        >
          {upload.isPending ? t('kit.uploading') : field.value ? t('kit.chooseAnotherPicture') : undefined}
        </FilePicker>
        <FormHelperText error={Boolean(problem)} role="status" sx={{ mx: 1.75 }}>
          <InputHelperText error={problem} helperText={t('kit.coverHelp')} />
        </FormHelperText>
        {field.value && (
          <Button size="small" color="error" onClick={() => field.onChange(null)}>
            {t('kit.removePicture')}
          </Button>
        )}
      </Box>
    </Stack>
  );
}
