import baseConfig from '../../playwright.config';

export default { ...baseConfig, testDir: '.', outputDir: '../../test-results' };
