import { Admin, Resource } from 'react-admin';
import { Navigate, Outlet, Route } from 'react-router-dom';
import { authProvider } from './api/authProvider.js';
import { queryClient } from './api/reads.js';
import { currentOperator, mayCallAny } from './api/session.js';
import { DeadEnd } from './frame/DeadEnd.jsx';
import { Frame } from './frame/Frame.jsx';
import { i18nProvider } from './frame/i18nProvider.js';
import { SignInPage } from './frame/SignInPage.jsx';
import { theme } from './frame/theme.js';
import { t } from './kit/index.js';
import { resources } from './resources/index.js';

const Layout = ({ children }) => <Frame resources={resources}>{children}</Frame>;
const NotFound = () => <DeadEnd title={t('frame.pageNotFound')}>{t('frame.nothingHere')}</DeadEnd>;

function Home() {
  const home =
    resources.find((resource) => resource.homeOf === currentOperator()?.role) ??
    resources.find((resource) => mayCallAny(resource.needs));
  return home && <Navigate to={`/${home.name}`} replace />;
}

function Guard({ needs }) {
  if (mayCallAny(needs)) return <Outlet />;
  return <DeadEnd title={t('frame.notForYourRole')}>{t('frame.askAdmin')}</DeadEnd>;
}

export default function App() {
  return (
    <Admin
      authProvider={authProvider}
      catchAll={NotFound}
      dashboard={Home}
      darkTheme={null}
      disableTelemetry
      i18nProvider={i18nProvider}
      layout={Layout}
      loginPage={SignInPage}
      queryClient={queryClient}
      requireAuth
      theme={theme}
    >
      {resources.map(({ name, needs, pages }) => (
        <Resource key={name} name={name}>
          <Route element={<Guard needs={needs} />}>
            {Object.entries(pages).map(([path, Page]) => (
              <Route key={path} path={path} element={<Page />} />
            ))}
          </Route>
          <Route path="*" element={<NotFound />} />
        </Resource>
      ))}
    </Admin>
  );
}
