import { Button, Typography } from '@mui/material';
import { useStore } from 'react-admin';
import { Panel, Row } from '../../kit/index.js';

/** The attraction, `{ id, name }`, whose gate this phone serves, once it has admitted someone. */
export const useThisGate = () => useStore('checking.gate', null);

export function ThisGate() {
  const [gate, setGate] = useThisGate();
  return (
    gate && (
      <Panel sx={{ py: 1 }}>
        <Row sx={{ flexWrap: 'nowrap' }}>
          <Typography variant="body2" sx={{ flex: 1, overflowWrap: 'anywhere' }}>
            Pintu · Gate: <b>{gate.name}</b>
          </Typography>
          <Button size="small" onClick={() => setGate(null)}>
            Selesai · Leave
          </Button>
        </Row>
      </Panel>
    )
  );
}
