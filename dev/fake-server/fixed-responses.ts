import type { ApiSchemas } from '../../src/services/api/api-types';
import { listLogins } from '../school';
import { BUSES, createProfile } from './fake-school';

interface FixedResponses {
  'GET /buses': ApiSchemas['BusList'];
  'GET /setup-status': ApiSchemas['SetupStatus'];
  'GET /assignments': ApiSchemas['StaffAssignmentList'];
  'GET /staff': ApiSchemas['StaffList'];
  'GET /students': ApiSchemas['StudentList'];
  'GET /cards': ApiSchemas['CardList'];
}

export const COMPLETE_SETUP: ApiSchemas['SetupStatus'] = {
  busCount: 4,
  studentCount: 167,
  cardCount: 170,
  linkedCardCount: 162,
  attendantCount: 6,
  assignmentCount: 7,
};

const FIXED_RESPONSES: FixedResponses = {
  'GET /buses': { items: BUSES },
  'GET /setup-status': COMPLETE_SETUP,
  'GET /assignments': { items: [] },
  'GET /staff': {
    items: listLogins().map(login => ({
      ...createProfile(login),
      active: login.active,
      createdAt: new Date().toISOString(),
    })),
  },
  'GET /students': { items: [], totalCount: 0 },
  'GET /cards': { items: [] },
};

/** The admin lists by route. */
export const FIXED_RESPONSE_BODIES = new Map(Object.entries(FIXED_RESPONSES));
