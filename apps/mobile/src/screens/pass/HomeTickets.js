export default function HomeTickets() {
  return null;
}
