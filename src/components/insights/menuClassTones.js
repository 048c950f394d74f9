/** The tone of each class, in the order of the chart's quadrants from its top left. */
export default { puzzle: "info", star: "success", dog: "danger", plowhorse: "primary" };
