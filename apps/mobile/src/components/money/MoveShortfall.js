import { useTranslation } from 'react-i18next';
import Button from '../buttons/Button';
import Notice from '../states/Notice';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';

/** A button, worded by `words`, that moves just what is missing from the other network and goes on to `onMoved`. */
export default function MoveShortfall({ shortfall, words, onMoved, ...button }) {
  const { t } = useTranslation();
  const format = useFormat();
  const move = useCommand('moveMoney');
  const { networkCode: toNetworkCode, moveFromNetworkCode: fromNetworkCode, amountIdr } = shortfall;
  const amount = format.idr(amountIdr);

  async function moveAndGoOn() {
    const summary = t('pass.move.summary', { amount, network: format.network(toNetworkCode) });
    const { reply } = await move.run({ fromNetworkCode, toNetworkCode, amountIdr }, { summary });
    if (reply) onMoved();
  }

  return (
    <>
      <Notice tone="bad" message={move.problem} />
      <Button
        label={t(words, { amount, other: format.network(fromNetworkCode) })}
        busy={move.busy}
        onPress={moveAndGoOn}
        {...button}
      />
    </>
  );
}
