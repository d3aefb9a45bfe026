import MenuIcon from '@mui/icons-material/Menu';
import { Box, CssBaseline, Drawer, IconButton, Stack, useMediaQuery } from '@mui/material';
import { Suspense, useEffect, useState, useSyncExternalStore } from 'react';
import { useLogout } from 'react-admin';
import { currentOperator, onSessionChange } from '../api/session.js';
import { Placeholder, t } from '../kit/index.js';
import { Brand } from './Brand.jsx';
import { Navigation } from './Navigation.jsx';

const MENU_WIDTH = 248;

/** The menu beside the page, or behind a button on a phone. */
export function Frame({ resources, children }) {
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const [isMenuOpen, setMenuOpen] = useState(false);
  const operatorId = useSyncExternalStore(onSessionChange, () => currentOperator()?.id);
  const logout = useLogout();

  useEffect(() => {
    if (!operatorId) logout();
  }, [operatorId, logout]);
  if (!operatorId) return null;

  const closeMenu = () => setMenuOpen(false);
  return (
    <Box key={operatorId} sx={{ display: { md: 'flex' } }}>
      <CssBaseline enableColorScheme />
      {!isWide && (
        <Stack
          component="header"
          direction="row"
          alignItems="center"
          spacing={0.5}
          sx={{
            p: 0.75,
            bgcolor: 'background.paper',
            borderBottom: 1,
            borderColor: 'divider',
            displayPrint: 'none',
          }}
        >
          <IconButton aria-label={t('frame.menu')} onClick={() => setMenuOpen(true)}>
            <MenuIcon />
          </IconButton>
          <Brand />
        </Stack>
      )}
      <Drawer
        variant={isWide ? 'permanent' : 'temporary'}
        open={isMenuOpen}
        onClose={closeMenu}
        slotProps={{
          paper: { 'aria-label': isWide ? undefined : t('frame.menu'), sx: { width: MENU_WIDTH } },
        }}
        sx={{ width: MENU_WIDTH, displayPrint: 'none' }}
      >
        <Navigation resources={resources} onChoose={closeMenu} />
      </Drawer>
      <Box
        component="main"
        sx={{
          flex: 1,
          minWidth: 0,
          maxWidth: 1360,
          p: { xs: 2, md: 4 },
          pb: { xs: 10, md: 10 },
          '@media print': { p: 0 },
        }}
      >
        <Suspense fallback={<Placeholder />}>{children}</Suspense>
      </Box>
    </Box>
  );
}
