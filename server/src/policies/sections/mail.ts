import { EXCHANGE_PORT, type PolicyInput } from '@tabard/contract';
import type { MailSettings, PolicySection, Profile } from './PolicySection';

const SUBMISSION_PORT = 587;

type Account = Pick<Profile, 'prompts' | 'ios' | 'android'>;

/** Only Exchange can omit its port. */
export function resolveMail(
  mail: NonNullable<PolicyInput['mail']>,
): MailSettings {
  return { ...mail, port: mail.port ?? EXCHANGE_PORT };
}

function renderImapAccount(mail: MailSettings): Account {
  const { server, port, ssl } = mail;
  const outgoing_server = mail.outgoing_server ?? server;
  const outgoing_port = mail.outgoing_port ?? SUBMISSION_PORT;
  return {
    prompts: ['login'],
    ios: {
      PayloadType: 'com.apple.mail.managed',
      EmailAccountType: 'EmailTypeIMAP',
      IncomingMailServerHostName: server,
      IncomingMailServerPortNumber: port,
      IncomingMailServerUseSSL: ssl,
      IncomingMailServerAuthentication: 'EmailAuthPassword',
      OutgoingMailServerHostName: outgoing_server,
      OutgoingMailServerPortNumber: outgoing_port,
      OutgoingMailServerUseSSL: ssl,
      OutgoingMailServerAuthentication: 'EmailAuthPassword',
      OutgoingPasswordSameAsIncomingPassword: true,
    },
    android: {
      type: 'mail',
      server,
      port,
      ssl,
      outgoing_server,
      outgoing_port,
    },
  };
}

function renderExchangeAccount({ server, port, ssl }: MailSettings): Account {
  return {
    prompts: ['oauth'],
    ios: {
      PayloadType: 'com.apple.eas.account',
      Host: server,
      SSL: ssl,
      OAuth: true,
    },
    android: { type: 'mail', mail_type: 'exchange', server, port, ssl },
  };
}

/** One file serves every member, so it holds no address or user name. The tablet asks for them. */
export const MAIL_SECTION: PolicySection<MailSettings> = {
  getSettings: policy => policy.mail,
  render: mail => ({
    ...(mail.type === 'imap'
      ? renderImapAccount(mail)
      : renderExchangeAccount(mail)),
    subject: mail.server,
    isSupportedOnAndroid: true,
  }),
};
