const OVERDUE_HOURS = 7 * 24;

/** The compliance rule for one tablet, written independently of the server. Times are in hours. */
export class ComplianceModel {
  hour = 0;
  lastCheckinHour = 0;
  locationPermission = 'undetermined';
  isPasscodeConfirmed = false;
  isPasscodeMissing = false;
  /** The latest check-in followed every confirmation of the passcode item, and reported no passcode. */
  isPasscodeDisproved = false;
  assignedPolicies = new Set();
  /** Maps a payload name to `installed`, `failed` or `passcode_missing`. A payload without an entry is pending. */
  results = new Map();
  /** Maps each open reason, as its code and subject, to the hour at which it started. */
  startHours = new Map();

  listPayloads(policies = this.assignedPolicies) {
    return [...new Set([...policies].flatMap(policy => policy.payloads))];
  }

  isOffered({ expiryHour = Infinity }) {
    return this.hour < expiryHour;
  }

  listOfferedPayloads() {
    return this.listPayloads().filter(payload => this.isOffered(payload));
  }

  getState(payload) {
    return this.results.get(payload.name) ?? 'pending';
  }

  unassignPolicy(policy) {
    this.assignedPolicies.delete(policy);
    const offeredNames = this.listOfferedPayloads().map(({ name }) => name);
    this.results = new Map(
      [...this.results].filter(([name]) => offeredNames.includes(name)),
    );
  }

  editPolicy(policy) {
    if (this.assignedPolicies.has(policy)) {
      policy.payloads.forEach(({ name }) => this.results.delete(name));
    }
  }

  reportResult(payload, state) {
    this.results.set(payload.name, state);
    if (payload.isPasscode && state === 'installed') {
      this.isPasscodeConfirmed = true;
      this.isPasscodeDisproved = false;
    }
  }

  checkIn(locationPermission, isPasscodeSet) {
    this.lastCheckinHour = this.hour;
    this.locationPermission = locationPermission;
    this.isPasscodeDisproved =
      this.isPasscodeConfirmed && isPasscodeSet === false;
    this.isPasscodeMissing &&= isPasscodeSet !== true;
    for (const payload of this.listPayloads().filter(
      ({ isPasscode }) => isPasscode,
    )) {
      if (this.getState(payload) === 'installed' && isPasscodeSet === false) {
        this.results.set(payload.name, 'passcode_missing');
      } else if (
        this.getState(payload) === 'passcode_missing' &&
        isPasscodeSet
      ) {
        this.results.delete(payload.name);
      }
    }
  }

  reenrollDevice() {
    this.results.clear();
    this.isPasscodeConfirmed = false;
    this.checkIn('undetermined', true);
  }

  listCauses() {
    const itemCodes = { pending: 'action_pending', failed: 'payload_failed' };
    const locationCodes = {
      undetermined: 'action_pending',
      denied: 'location_permission_denied',
    };
    const isLocationEnabled = [...this.assignedPolicies].some(
      policy => policy.fields.location_interval_min,
    );
    return [
      ...this.listOfferedPayloads().map(payload => [
        itemCodes[this.getState(payload)],
        payload.name,
      ]),
      [this.isPasscodeMissing && 'payload_failed', 'passcode'],
      [isLocationEnabled && locationCodes[this.locationPermission], 'location'],
      [
        this.hour - this.lastCheckinHour > OVERDUE_HOURS && 'checkin_overdue',
        'checkin',
      ],
    ].filter(([code]) => code);
  }

  /** Call after each change. A reason keeps its start for as long as its cause lasts. */
  updateReasons() {
    const isPasscodeRequired = this.listPayloads().some(
      payload => payload.isPasscode,
    );
    this.isPasscodeMissing =
      isPasscodeRequired &&
      (this.isPasscodeMissing || this.isPasscodeDisproved);
    this.startHours = new Map(
      this.listCauses().map(([code, subject]) => {
        const key = `${code} ${subject}`;
        const startHour =
          code === 'checkin_overdue'
            ? this.lastCheckinHour + OVERDUE_HOURS
            : this.hour;
        return [key, this.startHours.get(key) ?? startHour];
      }),
    );
  }

  /** Each is `<code> since <hour>`, sorted. */
  listReasons() {
    return [...this.startHours]
      .map(([key, hour]) => `${key.split(' ')[0]} since ${hour}`)
      .sort();
  }

  getCompliance() {
    const reasons = this.listReasons();
    if (reasons.some(reason => !reason.startsWith('action_pending'))) {
      return 'noncompliant';
    }
    return reasons.length > 0 ? 'pending' : 'compliant';
  }

  getRollout(policy) {
    const states = policy.payloads.map(payload =>
      this.isOffered(payload) && this.getState(payload) !== 'passcode_missing'
        ? this.getState(payload)
        : 'failed',
    );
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
