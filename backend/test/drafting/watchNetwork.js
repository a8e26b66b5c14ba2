// Preloaded into a process, and so into its children: notes every host that each one turns to.
import dgram from 'node:dgram';
import fs from 'node:fs';
import net from 'node:net';

const note = (entry) =>
  fs.appendFileSync(process.env.NETWORK_LOG, `${JSON.stringify({ pid: process.pid, ...entry })}\n`);

function watch(prototype, method, hostOf) {
  const original = prototype[method];
  prototype[method] = function (...args) {
    const host = hostOf(args.flat());
    if (host) note({ host });
    return original.apply(this, args);
  };
}

watch(net.Socket.prototype, 'connect', ([target]) => !target.path && (target.host ?? 'localhost'));
watch(dgram.Socket.prototype, 'send', () => 'a datagram');
note({ script: process.argv[1] ?? '' });
