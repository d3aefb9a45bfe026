import { IconButton, Tooltip } from '@mui/material';
import { chooseLanguage, inBoth, language } from '../kit/index.js';

const OTHER = language === 'en' ? 'id' : 'en';

/** Named in the language that it leads to, for someone who cannot read this one. */
export const LanguageButton = () => (
  <Tooltip title={inBoth('frame.languageName')[OTHER]}>
    <IconButton lang={OTHER} onClick={() => chooseLanguage(OTHER)} sx={{ fontSize: 13, fontWeight: 700 }}>
      {OTHER.toUpperCase()}
    </IconButton>
  </Tooltip>
);
