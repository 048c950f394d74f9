const { runServerModule } = require("./stack");

module.exports = function dropDatabase() {
	runServerModule("dev.drop_database");
};
