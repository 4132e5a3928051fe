import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const ACCOUNT = { username: 'care@clinic.test', password: 'p@ss/word#1' };

/** A real SMTP server on this machine. `options` are smtp-server's own; set `isDown` to have it refuse mail. */
export const startMailServer = async ({ cert, key }, options = {}) => {
  const state = { mails: [], logins: 0, isDown: false };
  const smtp = new SMTPServer({
    cert,
    key,
    closeTimeout: 100,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) => {
      state.logins++;
      const isRight = username === ACCOUNT.username && password === ACCOUNT.password;
      done(isRight ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo: ({ address }, _session, done) => done(state.isDown ? new Error(`No mail for ${address} now`) : null),
    onData: async (stream, { secure, envelope }, done) => {
      const code = /^Subject: (\d{6})/m.exec(await text(stream))[1];
      state.mails.push({ secure, code, from: envelope.mailFrom.address, to: envelope.rcptTo[0].address });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate hangs up.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const login = [ACCOUNT.username, ACCOUNT.password].map(encodeURIComponent).join(':');
  return Object.assign(state, {
    url: `${options.secure ? 'smtps' : 'smtp'}://${login}@127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
};
