import {
  codeResponseSchema,
  ownerCredentialsSchema,
  viewersResponseSchema,
  type CallStatus,
  type CodeRequest,
  type CodeResponse,
  type OwnerCredentials,
  type Viewer,
} from '@doorlight/protocol';
import axios from 'axios';

/** The desktop's HTTP calls of the public protocol. Each rejects if the relay refuses. */
export interface DesktopClient {
  reportStatus(status: CallStatus): Promise<unknown>;
  createCode(request?: Partial<CodeRequest>): Promise<CodeResponse>;
  listViewers(): Promise<Viewer[]>;
  approveViewer(viewerId: string): Promise<unknown>;
  /** Declines a pending phone, or disconnects an active one. */
  removeViewer(viewerId: string): Promise<unknown>;
  deleteShare(): Promise<unknown>;
}

export async function createShare(relayUrl: string): Promise<OwnerCredentials> {
  return ownerCredentialsSchema.parse((await axios.post(`${relayUrl}/shares`)).data);
}

export function createDesktopClient(
  relayUrl: string,
  { shareId, ownerToken }: OwnerCredentials,
): DesktopClient {
  const http = axios.create({
    baseURL: `${relayUrl}/shares/${shareId}`,
    headers: { Authorization: `Bearer ${ownerToken}` },
  });
  return {
    reportStatus: status => http.put('/status', { status, order: Date.now() }),
    createCode: async (request = {}) =>
      codeResponseSchema.parse((await http.post('/codes', request)).data),
    listViewers: async () => viewersResponseSchema.parse((await http.get('/viewers')).data).viewers,
    approveViewer: viewerId => http.post(`/viewers/${viewerId}/approve`),
    removeViewer: viewerId => http.delete(`/viewers/${viewerId}`),
    deleteShare: () => http.delete(''),
  };
}
