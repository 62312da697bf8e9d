import { writeNetwork } from './writeNetwork';

const dir = process.argv[2] ?? 'network';
await writeNetwork(dir);
console.log(`Wrote Kogane Railway to ${dir}`);
