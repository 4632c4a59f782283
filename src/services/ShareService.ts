/** `closed` covers sharing and cancelling alike: the platforms do not reliably tell them apart. */
export type ShareResult = 'closed' | 'failed';

export interface ShareService {
  shareText: (message: string) => Promise<ShareResult>;
}
