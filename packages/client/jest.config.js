const { availableParallelism } = require("node:os");

module.exports = {
  ...require("../../jest.base"),
  // Jest would leave one of two cores idle, and these tests often wait.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
