export function createRecordingMailer() {
  const sentMails = [];

  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
    },
  };
}
