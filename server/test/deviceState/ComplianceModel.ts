const OVERDUE_HOURS = 7 * 24;

/** The compliance rule for one tablet, written independently of the server. Times are in hours. */
export class ComplianceModel {
  hour = 0;
  lastCheckinHour = 0;
  isLocationDenied = false;
  assignedPolicies = new Set();
  /** Maps a payload name to `installed` or `failed`. A payload without an entry is pending. */
  results = new Map();

  listOfferedPayloads(policies = this.assignedPolicies) {
    const names = [...policies]
      .flatMap(policy => policy.payloads)
      .filter(({ expiryHour = Infinity }) => this.hour < expiryHour)
      .map(payload => payload.name);
    return [...new Set(names)];
  }

  listStates(policies) {
    return this.listOfferedPayloads(policies).map(
      name => this.results.get(name) ?? 'pending',
    );
  }

  unassignPolicy(policy) {
    this.assignedPolicies.delete(policy);
    const offeredNames = this.listOfferedPayloads();
    this.results = new Map(
      [...this.results].filter(([name]) => offeredNames.includes(name)),
    );
  }

  editPolicy(policy) {
    if (this.assignedPolicies.has(policy)) {
      policy.payloads.forEach(({ name }) => this.results.delete(name));
    }
  }

  checkIn(isLocationDenied) {
    this.lastCheckinHour = this.hour;
    this.isLocationDenied = isLocationDenied;
  }

  reenrollDevice() {
    this.results.clear();
    this.checkIn(false);
  }

  listReasonCodes() {
    const states = this.listStates(this.assignedPolicies);
    const codes = states
      .filter(state => state === 'failed')
      .map(() => 'payload_failed');
    if (this.hour - this.lastCheckinHour > OVERDUE_HOURS) {
      codes.push('checkin_overdue');
    }
    if (
      this.isLocationDenied &&
      [...this.assignedPolicies].some(
        policy => policy.fields.location_interval_min,
      )
    ) {
      codes.push('location_permission_denied');
    }
    return [
      ...codes,
      ...states
        .filter(state => state === 'pending')
        .map(() => 'action_pending'),
    ];
  }

  getCompliance() {
    const codes = this.listReasonCodes();
    if (codes.some(code => code !== 'action_pending')) {
      return 'noncompliant';
    }
    return codes.length > 0 ? 'pending' : 'compliant';
  }

  getRollout(policy) {
    const states = this.listStates([policy]);
    const worstState =
      ['failed', 'pending'].find(state => states.includes(state)) ??
      'installed';
    return {
      installed: 0,
      pending: 0,
      failed: 0,
      [worstState]: this.assignedPolicies.has(policy) ? 1 : 0,
    };
  }
}
