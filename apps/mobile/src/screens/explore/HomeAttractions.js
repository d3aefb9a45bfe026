export default function HomeAttractions() {
  return null;
}
