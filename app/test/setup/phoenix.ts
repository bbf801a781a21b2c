jest.mock('phoenix', () => require('../support/fake/channel'));
