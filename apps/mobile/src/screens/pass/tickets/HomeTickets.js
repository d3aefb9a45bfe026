import { useRead } from '../../../hooks/useRead';
import RunningTickets from './RunningTickets';

export default function HomeTickets() {
  const pass = useRead('getPass').data;
  return pass ? <RunningTickets pass={pass} /> : null;
}
