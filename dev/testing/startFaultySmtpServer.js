import { createInterface } from 'node:readline';

import { startTcpServer } from './startTcpServer.js';

const DEFAULT_REPLIES_BY_STAGE = {
  greeting: '220 Ready',
  EHLO: '250 OK',
  MAIL: '250 OK',
  RCPT: '250 OK',
  DATA: '354 Send the message',
  'end of data': '250 Queued',
};

export const SMTP_STAGES = Object.keys(DEFAULT_REPLIES_BY_STAGE);

/** Starts an SMTP server that can hang at any of SMTP_STAGES, or answer it with another reply. */
export async function startFaultySmtpServer(replyOverridesByStage) {
  const repliesByStage = { ...DEFAULT_REPLIES_BY_STAGE, ...replyOverridesByStage };
  const hangingSockets = [];
  let hangingStage = null;
  let acceptedMailCount = 0;

  function answerStage(socket, stage) {
    if (stage === hangingStage) {
      hangingSockets.push(socket);
      return;
    }
    if (stage === 'end of data') {
      acceptedMailCount += 1;
    }
    socket.write(`${repliesByStage[stage]}\r\n`);
  }

  function answerLine(socket, line) {
    const stage = line === '.' ? 'end of data' : line.slice(0, 4);
    if (SMTP_STAGES.includes(stage)) {
      answerStage(socket, stage);
    }
  }

  function acceptConnection(socket) {
    createInterface({ input: socket })
      .on('line', (line) => answerLine(socket, line))
      .on('error', () => socket.destroy());
    answerStage(socket, 'greeting');
  }

  // A server that hangs does not answer the client's FIN either.
  const { port, close } = await startTcpServer(acceptConnection, { allowHalfOpen: true });

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    close,
    getAcceptedMailCount: () => acceptedMailCount,
    getHangingConnectionCount: () => hangingSockets.length,
    hangAtStage(stage) {
      hangingStage = stage;
    },
    resumeReplies() {
      const stage = hangingStage;
      hangingStage = null;
      hangingSockets.splice(0).forEach((socket) => answerStage(socket, stage));
    },
  };
}
