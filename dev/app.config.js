const { name, slug, scheme, version, orientation, userInterfaceStyle } = require("../app.config");

// Config plugins affect native builds only, so the development root omits them.
module.exports = {
	name,
	slug,
	scheme,
	version,
	orientation,
	userInterfaceStyle,
	platforms: ["ios", "android", "web"],
};
