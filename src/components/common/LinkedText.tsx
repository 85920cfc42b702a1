import { tokenize } from 'linkifyjs';
import { StyleSheet, Text } from 'react-native';
import { openLink } from './toast';

/** Text whose web links can be tapped. It goes inside a `Txt`. */
export function LinkedText({ text }: { text: string }) {
  return tokenize(text).map((token, at) => {
    const href = token.toHref('https');
    if (!token.isLink || !/^https?:/i.test(href)) return token.toString();
    return (
      <Text key={at} role="link" style={styles.link} onPress={() => openLink(href)}>
        {token.toString()}
      </Text>
    );
  });
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
