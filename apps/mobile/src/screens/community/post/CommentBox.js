import { MAX_COMMENT_LENGTH, NewComment } from '@bus-ticket-running/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/buttons/IconButton';
import Input from '../../../components/forms/Input';
import Notice from '../../../components/states/Notice';
import Text from '../../../components/basics/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { randomId } from '../../../services/device/randomId';

const COUNTED_FROM = MAX_COMMENT_LENGTH - 100;

export default function CommentBox({ postId }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const command = useCommand('addComment');
  const lastSent = useRef(null);
  const comment = NewComment.safeParse({ text }).data;
  const length = [...text.trim()].length;
  useLeaveGuard(length > 0);

  async function send() {
    // The same words sent again after a failure are the same comment.
    if (lastSent.current?.text !== comment.text) lastSent.current = { ...comment, draftId: randomId() };
    const { reply } = await command.run({ id: postId, ...lastSent.current });
    if (!reply) return;
    lastSent.current = null;
    setText((typed) => (typed === text ? '' : typed));
  }

  return (
    <>
      <Notice tone="bad" message={command.problem} />
      <Input
        multiline
        numberOfLines={length > 30 ? 3 : 1}
        aria-label={t('community.comments.write')}
        placeholder={t('community.comments.write')}
        value={text}
        onChangeText={setText}
        invalid={length > MAX_COMMENT_LENGTH}
        style={styles.text}
        after={
          <IconButton
            icon="send"
            tone="accent"
            label={t('community.comments.send')}
            disabled={!comment || command.busy}
            onPress={send}
          />
        }
      />
      {length >= COUNTED_FROM && (
        <Text variant="caption" tone={length > MAX_COMMENT_LENGTH ? 'bad' : 'faint'}>
          {t('community.length', { length, limit: MAX_COMMENT_LENGTH })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { maxHeight: 120, paddingVertical: 15, lineHeight: 22 } });
