import { StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const TEXT_HOSTS = ['Text', 'TextInput'];
const WEB_PROPS = ['dataSet', 'href', 'onKeyDown', 'onKeyUp', 'onMouseMove'];
const CSS_VALUE =
  /^(-?[\d.]+(px|r?em|v[hw]|ch)|(calc|var)\(.*|\w+-content|fixed|sticky|grid|block|inline.*)$/;

function faultsOfProps({ style, ...props }) {
  const styles = Object.entries(StyleSheet.flatten(style) ?? {});
  const values = [...styles, ...Object.entries(props)].filter(
    ([, value]) => value !== Object(value),
  );
  return [
    ...WEB_PROPS.filter((name) => props[name] !== undefined).map((name) => `the prop ${name}`),
    ...styles
      .filter(([name, value]) => !(name in styleAttributes) || CSS_VALUE.test(String(value)))
      .map(([name, value]) => `the style ${name}: ${value}`),
    ...values
      .filter(([, value]) => /\bNaN\b/.test(String(value)))
      .map(([name]) => `NaN in ${name}`),
  ];
}

/** What a browser lets pass in a rendered tree, and a phone drops or crashes on. */
export function nativeFaults(node, parent = 'the root'): string[] {
  if (node === null) return [];
  if (Array.isArray(node)) return node.flatMap((child) => nativeFaults(child, parent));
  if (typeof node === 'string') {
    return TEXT_HOSTS.includes(parent) ? [] : [`bare text "${node}" in ${parent}`];
  }
  return [
    ...(/^[a-z]/.test(node.type) ? [`the HTML element ${node.type}`] : []),
    ...faultsOfProps(node.props).map((fault) => `${fault} on ${node.type}`),
    ...nativeFaults(node.children, node.type),
  ];
}
