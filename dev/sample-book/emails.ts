export const SAMPLE_EMAILS = { owner: 'broker@example.com', staff: 'staff@example.com' };
