const { runServerModule } = require("./stack");

module.exports = function dropDatabase() {
	return runServerModule("dev.drop_database");
};
