// Expo's development server calls Promise.withResolvers, which Node has only from version 22.
Promise.withResolvers ??= () => {
	const resolvers = {};
	resolvers.promise = new Promise((resolve, reject) =>
		Object.assign(resolvers, { resolve, reject }),
	);
	return resolvers;
};
