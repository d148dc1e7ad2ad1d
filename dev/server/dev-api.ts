import axios from 'axios';

interface SmsMessage {
  phoneE164: string;
  body: string;
}

/** The routes that only the development server has. */
export interface DevApi {
  baseUrl: string;
  /** Returns the sent messages, oldest first. */
  listSmsMessages: (phoneE164?: string) => Promise<SmsMessage[]>;
  readVerificationCode: (phoneE164: string) => Promise<string>;
  readLink: (phoneE164: string) => Promise<string>;
  setSmsGatewayRefusing: (isRefusing: boolean) => Promise<void>;
  advanceClock: (advanceSeconds: number) => Promise<void>;
  runJobs: () => Promise<void>;
}

export function createDevApi(baseUrl: string): DevApi {
  const http = axios.create({ baseURL: `${baseUrl}/dev` });

  async function listSmsMessages(phoneE164?: string): Promise<SmsMessage[]> {
    const { data } = await http.get<SmsMessage[]>('/sms');
    return data.filter((message) => !phoneE164 || message.phoneE164 === phoneE164);
  }

  return {
    baseUrl,
    listSmsMessages,
    async readVerificationCode(phoneE164) {
      const code = (await listSmsMessages(phoneE164)).at(-1)?.body.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`the last message to ${phoneE164} has no verification code`);
      return code;
    },
    async readLink(phoneE164) {
      const url = (await listSmsMessages(phoneE164)).at(-1)?.body.match(/http\S+/)?.[0];
      if (!url) throw new Error(`the last message to ${phoneE164} has no link`);
      return url;
    },
    setSmsGatewayRefusing: async (isRefusing) =>
      void (await http.put('/sms-gateway', { isRefusing })),
    advanceClock: async (advanceSeconds) => void (await http.post('/clock', { advanceSeconds })),
    runJobs: async () => void (await http.post('/jobs')),
  };
}
