/** The program and arguments that run `command` so that the system fails any write past this many 512-byte blocks. */
export const underFileLimit = (blocks, command) => [
  '/bin/sh',
  ['-c', `ulimit -S -f ${blocks} && exec "$@"`, 'sh', ...command],
];
