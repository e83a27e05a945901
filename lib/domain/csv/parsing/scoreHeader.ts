import { findHeaderRoles, type HeaderRole } from '../vocabulary/headerRoles';

const MONEY_ROLES: HeaderRole[] = ['amount', 'debit', 'credit'];
const TEXT_ROLES: HeaderRole[] = ['payee', 'name', 'description', 'memo', 'reference', 'category'];

/**
 * Returns 1 when `fields` name a date and an amount, 2 when also a text column, and otherwise 0.
 */
export function scoreHeader(fields: readonly string[]): number {
  const fieldRoles = fields.map(findHeaderRoles);
  const otherRoles = fieldRoles.filter(
    (roles) => !roles.has('date') && !roles.has('balance') && !roles.has('attribute'),
  );
  const hasAnyRole = (expectedRoles: HeaderRole[]) =>
    otherRoles.some((roles) => expectedRoles.some((role) => roles.has(role)));

  if (!fieldRoles.some((roles) => roles.has('date')) || !hasAnyRole(MONEY_ROLES)) return 0;
  return hasAnyRole(TEXT_ROLES) ? 2 : 1;
}
