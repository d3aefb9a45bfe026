import LogoutIcon from '@mui/icons-material/LogoutOutlined';
import { alpha, Box, ButtonBase, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import { useLogout } from 'react-admin';
import { NavLink } from 'react-router-dom';
import { currentOperator, mayCallAny } from '../api/session.js';
import { colors, ROLE_NAMES, t } from '../kit/index.js';
import { Brand } from './Brand.jsx';
import { ChangePassword } from './ChangePassword.jsx';
import { LanguageButton } from './LanguageButton.jsx';

const linkStyle = {
  display: 'flex',
  justifyContent: 'start',
  gap: 1.5,
  px: 1.5,
  minHeight: 44,
  borderRadius: 3,
  fontSize: '0.875rem',
  fontWeight: 500,
  '@media (pointer: fine)': { minHeight: 35 },
  '&:hover': { bgcolor: colors.control },
  '&.active': { bgcolor: alpha(colors.accent, 0.15), color: colors.accentBright, fontWeight: 700 },
};

function SignedInAs() {
  const logout = useLogout();
  const operator = currentOperator();
  return (
    <Stack
      direction="row"
      alignItems="center"
      sx={{ py: 1, pl: 3, pr: 1.5, borderTop: 1, borderColor: 'divider' }}
    >
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Typography variant="body2" fontWeight={600} noWrap>
          {operator.displayName}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {ROLE_NAMES[operator.role]}
        </Typography>
      </Box>
      <LanguageButton />
      <ChangePassword />
      <Tooltip title={t('frame.signOut')}>
        <IconButton color="error" onClick={() => logout({}, '/login', false)}>
          <LogoutIcon fontSize="small" />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}

export function Navigation({ resources, onChoose }) {
  const allowed = resources.filter((resource) => mayCallAny(resource.needs));
  const groups = [...new Set(allowed.map((resource) => resource.group))];
  return (
    <Stack sx={{ height: '100%' }}>
      <Box sx={{ px: 2.5, py: 2 }}>
        <Brand />
      </Box>
      <Box component="nav" aria-label={t('frame.main')} sx={{ flex: 1, overflowY: 'auto', px: 1.5, pb: 1.5 }}>
        {groups.map((group) => (
          <div key={group}>
            <Typography variant="h2" component="p" sx={{ fontSize: '0.6875rem', px: 1.5, pt: 1.5, pb: 0.5 }}>
              {t(`menuGroups.${group}`)}
            </Typography>
            {allowed
              .filter((resource) => resource.group === group)
              .map(({ name, label, icon: Icon }) => (
                <ButtonBase key={name} component={NavLink} to={`/${name}`} onClick={onChoose} sx={linkStyle}>
                  <Icon fontSize="small" />
                  {label}
                </ButtonBase>
              ))}
          </div>
        ))}
      </Box>
      <SignedInAs />
    </Stack>
  );
}
