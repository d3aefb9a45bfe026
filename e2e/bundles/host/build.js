import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire, SourceMap } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Script } from 'node:vm';

const MOBILE = join(import.meta.dirname, '../../../apps/mobile');
const EXPORT = join(MOBILE, '.cache/native');
const fromApp = createRequire(join(MOBILE, 'package.json'));

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

async function autolink(command, platform) {
  const args = [fromApp.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse((await promisify(execFile)(process.execPath, args, { cwd: MOBILE })).stdout);
}

/** The functions, props and events that an Expo package declares in its Kotlin or Swift. */
function readDeclarations(folders) {
  const source = folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((file) => /\.(kt|swift)$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const find = (pattern) => source.match(pattern) ?? [];
  return {
    functions: find(/(?<=Function(<.*>)?\(\s*")\w+/g),
    props: find(/(?<=Prop(<.*>)?\(\s*")\w+/g),
    events: find(/(?<=")on[A-Z]\w+(?=")/g),
  };
}

/** Puts the project's files and lines in place of the bundle's in a stack trace. */
function traceReader(mapFile) {
  let map;
  return (trace) =>
    trace.replace(/bundle:(\d+):(\d+)/g, (place, line, column) => {
      map ??= new SourceMap(readJson(mapFile));
      const { originalSource, originalLine } = map.findEntry(line - 1, column - 1);
      return originalSource ? `${originalSource}:${originalLine + 1}` : place;
    });
}

/** A release for `platform`: its exported bundle, and the packages whose native code a build would link. */
export async function readBuild(platform) {
  const metadata = join(EXPORT, 'metadata.json');
  if (!existsSync(metadata)) throw new Error('There is no bundle yet. Run: npm test -- export');
  const bundle = join(EXPORT, readJson(metadata).fileMetadata[platform].bundle);
  const [expo, community] = await Promise.all([
    autolink('resolve', platform === 'ios' ? 'apple' : platform),
    autolink('react-native-config', platform),
  ]);
  const sourcesOf = ({ projects, pods }) =>
    projects?.map(({ sourceDir }) => sourceDir) ?? pods.map(({ podspecDir }) => podspecDir);
  const expoSources = new Map(expo.modules.map((entry) => [entry.packageName, sourcesOf(entry)]));
  const declarations = {};

  return {
    platform,
    script: new Script(readFileSync(bundle, 'utf8'), { filename: 'bundle' }),
    config: fromApp('./app.config.js'),
    apiUrl: process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000',
    reactNativeVersion: fromApp('react-native/package.json').version,
    links: (name) => name === 'react-native' || expoSources.has(name) || name in community.dependencies,
    declaredBy: (name) => (declarations[name] ??= readDeclarations(expoSources.get(name))),
    readTrace: traceReader(`${bundle}.map`),
  };
}
