import { render, screen } from "@testing-library/react-native";

import { Gradient } from "../../../src/platform/components/Gradient";

jest.mock("react-native-linear-gradient", () => "LinearGradient");

it("orders the colors from top to bottom", () => {
  render(<Gradient topColor="#FFD9A0" bottomColor="#FFF7EB" style={null} />);

  expect(screen.root.props.colors).toEqual(["#FFD9A0", "#FFF7EB"]);
});
