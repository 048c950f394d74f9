const zustand = jest.requireActual("zustand");

/** Every store of the app, so that each test can start from their initial state. */
const createdStores = [];

function create(initializer) {
	const store = zustand.create(initializer);
	createdStores.push(store);
	return store;
}

module.exports = { ...zustand, create, createdStores };
