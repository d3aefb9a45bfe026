import { useRead } from '../../hooks/useRead';
import { indexGuide } from '../../utils/routeSearch';

export const useRouteGuide = (code) => useRead('getRouteGuide', { code }, { select: indexGuide });
