import {
  assignmentResultSchema,
  buildPageSchema,
  policyEditPreviewSchema,
  policySchema,
  type AssignmentChange,
  type AssignmentResult,
  type NewPolicy,
  type Page,
  type PageQuery,
  type Policy,
  type PolicyEditPreview,
  type PolicyScope,
  type PolicyUpdate,
} from '@tabard/contract';
import { BULK_REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function listPolicies(
  api: ApiClient,
  params: Partial<PageQuery>,
): Promise<Page<Policy>> {
  const response = await api.get('/policies', { params });
  return parseBody(buildPageSchema(policySchema), response);
}

export async function getPolicy(
  api: ApiClient,
  policyId: string,
): Promise<Policy> {
  const response = await api.get(`/policies/${policyId}`);
  return parseBody(policySchema, response);
}

export async function createPolicy(
  api: ApiClient,
  policy: NewPolicy,
): Promise<Policy> {
  const response = await api.post('/policies', policy);
  return parseBody(policySchema, response);
}

export async function updatePolicy(
  api: ApiClient,
  policyId: string,
  update: PolicyUpdate,
): Promise<Policy> {
  const response = await api.put(`/policies/${policyId}`, update, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(policySchema, response);
}

export async function previewPolicyEdit(
  api: ApiClient,
  policyId: string,
  update: PolicyUpdate,
): Promise<PolicyEditPreview> {
  const response = await api.post(`/policies/${policyId}/preview`, update);
  return parseBody(policyEditPreviewSchema, response);
}

export async function updatePolicyScope(
  api: ApiClient,
  policyId: string,
  scope: PolicyScope,
): Promise<Policy> {
  const response = await api.put(`/policies/${policyId}/scope`, scope, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(policySchema, response);
}

export async function deletePolicy(
  api: ApiClient,
  policyId: string,
): Promise<void> {
  const response = await api.delete(`/policies/${policyId}`);
  assertNoContent(response);
}

export async function changePolicyAssignments(
  api: ApiClient,
  change: AssignmentChange,
): Promise<AssignmentResult> {
  const response = await api.post('/policy-assignments', change, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(assignmentResultSchema, response);
}
