/** The consent page accepts this password for every address at TEST_DOMAIN. */
export const TEST_DOMAIN = 'example.test';
export const TEST_LOGIN = { email: `collector@${TEST_DOMAIN}`, password: 'tuckreel-dev' };
