import * as protocol from '@doorlight/protocol';
import type { ZodType } from 'zod';

export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  token?: 'ownerToken' | 'channelToken';
  body?: ZodType;
  /** Success statuses. Null stands for an empty body. */
  responses: Record<number, ZodType | null>;
  /** The error codes that are specific to this operation. */
  errors?: protocol.ErrorCode[];
}

/** The source of `/openapi.json`. */
export const OPERATIONS: Operation[] = [
  {
    operationId: 'claimCode',
    method: 'post',
    path: '/claim',
    summary: 'Claim a pairing code, or wait for the owner to decide',
    body: protocol.claimRequestSchema,
    responses: {
      200: protocol.channelTokenResponseSchema,
      202: protocol.claimPendingResponseSchema,
    },
    errors: ['declined', 'used', 'unknown_code', 'limit', 'expired'],
  },
  {
    operationId: 'refreshToken',
    method: 'post',
    path: '/token/refresh',
    summary: 'Add a channel token to a follow',
    token: 'channelToken',
    body: protocol.tokenRefreshRequestSchema,
    responses: { 200: protocol.channelTokenResponseSchema },
    errors: ['revoked'],
  },
  {
    operationId: 'deleteFollow',
    method: 'delete',
    path: '/follows/{shareId}',
    summary: 'End a follow',
    token: 'channelToken',
    responses: { 204: null },
  },
  {
    operationId: 'registerDevice',
    method: 'put',
    path: '/device',
    summary: 'Set or clear the push token of a device',
    token: 'channelToken',
    body: protocol.deviceRequestSchema,
    responses: { 204: null },
    errors: ['revoked'],
  },
  {
    operationId: 'getStatuses',
    method: 'post',
    path: '/statuses',
    summary: 'Read the status of each follow',
    body: protocol.deviceCredentialsSchema,
    responses: { 200: protocol.statusesResponseSchema },
  },
  {
    operationId: 'sendCrashReport',
    method: 'post',
    path: '/crash-reports',
    summary: 'Store an anonymous crash report',
    body: protocol.crashReportSchema,
    responses: { 204: null },
  },
  {
    operationId: 'createShare',
    method: 'post',
    path: '/shares',
    summary: 'Create a share',
    responses: { 201: protocol.ownerCredentialsSchema },
  },
  {
    operationId: 'reportStatus',
    method: 'put',
    path: '/shares/{shareId}/status',
    summary: 'Report a status change or a heartbeat',
    token: 'ownerToken',
    body: protocol.reportRequestSchema,
    responses: { 200: protocol.reportResponseSchema },
  },
  {
    operationId: 'createCode',
    method: 'post',
    path: '/shares/{shareId}/codes',
    summary: 'Create a pairing code for one device',
    token: 'ownerToken',
    body: protocol.codeRequestSchema,
    responses: { 201: protocol.codeResponseSchema },
  },
  {
    operationId: 'listViewers',
    method: 'get',
    path: '/shares/{shareId}/viewers',
    summary: 'List pending and active viewers',
    token: 'ownerToken',
    responses: { 200: protocol.viewersResponseSchema },
  },
  {
    operationId: 'approveViewer',
    method: 'post',
    path: '/shares/{shareId}/viewers/{viewerId}/approve',
    summary: 'Approve a pending viewer',
    token: 'ownerToken',
    responses: { 204: null },
    errors: ['not_found'],
  },
  {
    operationId: 'removeViewer',
    method: 'delete',
    path: '/shares/{shareId}/viewers/{viewerId}',
    summary: 'Decline a pending viewer or disconnect an active one',
    token: 'ownerToken',
    responses: { 204: null },
    errors: ['not_found'],
  },
  {
    operationId: 'deleteShare',
    method: 'delete',
    path: '/shares/{shareId}',
    summary: 'Revoke every viewer and delete the share',
    token: 'ownerToken',
    responses: { 204: null },
  },
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: "Check the database and read the relay's clock",
    responses: { 200: protocol.healthResponseSchema },
  },
];
