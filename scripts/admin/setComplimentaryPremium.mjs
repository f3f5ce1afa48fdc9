// Grants or revokes premium without a purchase, as store reviewers need. A paid subscription is not affected.
import { getFirestore } from 'firebase-admin/firestore';
import { createEntitlementRepository } from '../../functions/repository/entitlementRepository.js';
import { runGrantCommand } from './runGrantCommand.mjs';

await runGrantCommand('complimentary-premium', ({ uid }, isGranted) =>
    createEntitlementRepository(getFirestore()).setComplimentary(uid, isGranted),
);
