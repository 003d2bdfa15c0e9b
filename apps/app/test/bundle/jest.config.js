// The stand-ins, which the screen tests share, go by this.
process.env.EXPO_OS = "android";

module.exports = require("../../../../jest.base");
