import UnansweredNotices from '../../components/UnansweredNotices';

export default function PassNotices() {
  return <UnansweredNotices />;
}
