import { screen } from "@testing-library/react-native";

/**
 * Runs `action` and resolves to the name of each outermost component within `root` that rendered.
 * A render is detected by the new props of its children, so a component without any is not listed.
 */
export async function listRenderedSubtrees(
  action: () => Promise<unknown>,
  root = screen.UNSAFE_root,
): Promise<string[]> {
  const elements = root.findAll(() => true);
  const previousProps = new Map(elements.map((element) => [element, element.props]));

  function findRendered(element) {
    const children = element.children.filter((child) => typeof child !== "string");
    const hasRendered = children.some((child) => child.props !== previousProps.get(child));
    return hasRendered ? [element] : children.flatMap(findRendered);
  }

  await action();
  return findRendered(root).map(({ type }) => type.displayName ?? type.name);
}
