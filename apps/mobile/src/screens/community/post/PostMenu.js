import { REPORT_REASONS } from '@bus-ticket-running/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Chips from '../../../components/forms/Chips';
import Notice from '../../../components/states/Notice';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Sheet from '../../../components/overlays/Sheet';
import Text from '../../../components/basics/Text';
import { toast } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useMe } from '../../../hooks/useMe';
import { useBlock } from '../people/useTies';
import { useAction } from '../useAction';
import { nameOf } from '../words';

function ReportSheet({ post, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const command = useCommand('reportPost');

  async function send() {
    const { error } = await command.run({ id: post.id, reason });
    if (error) return;
    toast(t('community.report.sent'));
    onClose();
  }

  return (
    <Sheet title={t('community.report.title')} onClose={onClose}>
      <Text tone="soft">{t('community.report.help')}</Text>
      <Chips
        label={t('community.report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`community.report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <Notice tone="bad" message={command.problem} />
      <Button label={t('community.report.send')} disabled={!reason} busy={command.busy} onPress={send} />
    </Sheet>
  );
}

/** `onGone` hears that the post was deleted, or its author blocked. */
export default function PostMenu({ post, onClose, onGone }) {
  const { t } = useTranslation();
  const isOwn = useMe().id === post.authorId;
  const [isReporting, setReporting] = useState(false);
  const deletion = useAction('deletePost');
  const block = useBlock(post.author);

  const deletePost = () =>
    deletion.run(
      { id: post.id },
      {
        confirm: {
          title: t('community.post.deleteTitle'),
          message: t('community.post.deleteMessage'),
          confirmLabel: t('community.delete'),
        },
        done: t('community.post.deleted'),
      },
    );

  async function remove() {
    onClose();
    if (await (isOwn ? deletePost() : block())) onGone?.();
  }

  if (isReporting) return <ReportSheet post={post} onClose={onClose} />;
  return (
    <Sheet title={t('community.post.menu')} onClose={onClose}>
      <RowGroup>
        {!isOwn && (
          <Row
            icon="flag-outline"
            title={t(post.isReported ? 'community.report.done' : 'community.report.title')}
            onPress={post.isReported ? undefined : () => setReporting(true)}
          />
        )}
        <Row
          icon={isOwn ? 'trash-outline' : 'ban-outline'}
          tone="bad"
          titleTone="bad"
          title={
            isOwn ? t('community.post.delete') : t('community.block.named', { name: nameOf(post.author, t) })
          }
          trailing={false}
          onPress={remove}
        />
      </RowGroup>
    </Sheet>
  );
}
