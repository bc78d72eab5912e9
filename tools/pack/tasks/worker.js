// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
require('tsx/cjs');

module.exports = async function runTask({modulePath, functionName, input, progressPort}) {
  const task = Object.values(require(modulePath)).find(value => value?.run?.name === functionName);
  if (!task) {
    throw new Error(`${modulePath} exports no task for the function "${functionName}"`);
  }
  try {
    return await task.run(input, status => progressPort.postMessage(status));
  } finally {
    progressPort.close();
  }
};
