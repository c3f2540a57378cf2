import { render, screen } from '@testing-library/react-native';
import { CompactTextScale } from '@/components/ui/CompactTextScale';
import { Typography } from '@/components/ui/Typography';

it("has its variant's lineHeight", async () => {
  await render(<Typography>Hall</Typography>);

  expect(screen.getByText('Hall')).toHaveStyle({ lineHeight: 24 });
});

it('omits lineHeight with adjustsFontSizeToFit', async () => {
  await render(<Typography adjustsFontSizeToFit>Hall</Typography>);

  expect(screen.getByText('Hall')).not.toHaveStyle({ lineHeight: 24 });
});

it('scales up to 200% by default', async () => {
  await render(<Typography>Hall</Typography>);

  expect(screen.getByText('Hall')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('scales up to 130% inside CompactTextScale', async () => {
  await render(<Typography variant="title">Hall</Typography>, { wrapper: CompactTextScale });

  expect(screen.getByText('Hall')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
