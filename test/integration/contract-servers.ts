import { startMailCatcher } from '../../dev/mail-catcher';
import { FakeClock } from '../fakes/fake-clock';
import { FakeServer } from '../fakes/fake-server';
import { startRealServer } from '../start-real-server';

async function startFake() {
  return Object.assign(new FakeServer(new FakeClock(Date.now())), { stop: async () => {} });
}

async function startReal() {
  const mails = [];
  const mailCatcher = await startMailCatcher(0, (mail) => mails.push(mail));
  const server = await startRealServer({ SMTP_URL: mailCatcher.smtpUrl });
  return {
    ...server,
    getLastConfirmationCode: () => mails.at(-1).text.match(/\b[A-Z2-9]{8}\b/)[0],
    stop: () => Promise.all([server.stop(), mailCatcher.stop()]),
  };
}

/** Runs `defineTests` against the server fake and the real server, so that they cannot drift. */
export function describeContract(name: string, defineTests: (getServer) => void) {
  describe.each([
    ['server fake', startFake],
    ['real server', startReal],
  ])(`${name}: %s`, (_serverName, startServer) => {
    let server;
    beforeAll(async () => {
      server = await startServer();
    });
    afterAll(() => server.stop());

    defineTests(() => server);
  });
}
