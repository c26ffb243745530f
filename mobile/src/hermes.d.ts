// Hermes provides these globals, but React Native's types do not declare them.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
declare function btoa(binaryText: string): string;
