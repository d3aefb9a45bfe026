/** The value of one line of the metrics, such as `btr_ready`. */
export async function readMetric(registry, name) {
  const lines = (await registry.metrics()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${name} `))?.slice(name.length));
}
