import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import EmptyState from '../../../components/states/EmptyState';
import IconButton from '../../../components/buttons/IconButton';
import Loaded from '../../../components/states/Loaded';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Sheet from '../../../components/overlays/Sheet';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedRead, useRead } from '../../../hooks/useRead';
import { LINKS } from './links';

function Picker({ link, onPick, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const list = usePagedRead(...link.list);
  return (
    <Sheet title={t(`${link.words}.add`)} onClose={onClose}>
      <Text tone="soft">{t(`${link.words}.help`)}</Text>
      <Loaded query={list}>
        {() =>
          list.items.length === 0 ? (
            <EmptyState icon={link.icon} title={t(`${link.words}.none`)} />
          ) : (
            <RowGroup>
              {list.items.map((item) => (
                <Row
                  key={item.id}
                  icon={link.icon}
                  {...link.describe(item, format)}
                  onPress={() => onPick(item.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {list.hasNextPage && (
        <Button
          label={t('common.showMore')}
          kind="quiet"
          busy={list.isFetching}
          onPress={list.fetchNextPage}
        />
      )}
    </Sheet>
  );
}

function Linked({ link, id, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useRead(...link.find(id));
  return (
    <Row
      icon={link.icon}
      tone="good"
      {...(data ? link.describe(data, format) : { title: t(`${link.words}.linked`) })}
      {...(data?.visibility === 'private' && { tone: 'bad', subtitle: t('refusals.run_is_private') })}
      trailing={<IconButton icon="close" tone="soft" label={t(`${link.words}.remove`)} onPress={onRemove} />}
    />
  );
}

/** The row for a post's `runId` or `tripId`. */
export default function LinkField({ form, name }) {
  const { t } = useTranslation();
  const { value: id, onChange } = useController({ control: form.control, name }).field;
  const [isPicking, setPicking] = useState(false);
  const link = LINKS[name];

  function pick(pickedId) {
    onChange(pickedId);
    setPicking(false);
    form.clearErrors('text');
    if (!form.getFieldState('type').isDirty) form.setValue('type', link.postType);
  }

  if (id) return <Linked link={link} id={id} onRemove={() => onChange(null)} />;
  return (
    <>
      <Row icon={link.icon} title={t(`${link.words}.add`)} onPress={() => setPicking(true)} />
      {isPicking && <Picker link={link} onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}
