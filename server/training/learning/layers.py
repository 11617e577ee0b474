"""Building blocks shared by the detector and the classifier."""

from torch import Tensor, nn


def build_convolution(input_channels: int, output_channels: int, stride: int = 1) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, 3, stride, padding=1, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


def standardise_images(images: Tensor) -> Tensor:
    """Remove exposure and contrast, without amplifying the noise of a blank image."""
    centred = images - images.mean(dim=(1, 2, 3), keepdim=True)
    return centred / (centred.abs().mean(dim=(1, 2, 3), keepdim=True) + 0.02)


class DownsamplingStage(nn.Module):
    def __init__(self, input_channels: int, output_channels: int, depth: int) -> None:
        super().__init__()
        self.downsample = build_convolution(input_channels, output_channels, stride=2)
        self.residual = nn.Sequential(
            *(build_convolution(output_channels, output_channels) for _ in range(depth))
        )

    def forward(self, features: Tensor) -> Tensor:
        features = self.downsample(features)
        return features + self.residual(features)
