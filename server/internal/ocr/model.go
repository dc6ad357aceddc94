package ocr

import (
	"context"
	"errors"
	"fmt"
	"image"
	"sync"

	ort "github.com/yalue/onnxruntime_go"
)

// runtimeMutex guards the ONNX Runtime environment, of which a process has exactly one.
var runtimeMutex sync.Mutex

func initializeRuntime(libraryPath string) error {
	runtimeMutex.Lock()
	defer runtimeMutex.Unlock()
	if ort.IsInitialized() {
		return nil
	}
	ort.SetSharedLibraryPath(libraryPath)
	if err := ort.InitializeEnvironment(ort.WithLogLevelError()); err != nil {
		return fmt.Errorf("load ONNX Runtime library %q: %w", libraryPath, err)
	}
	if err := ort.DisableTelemetry(); err != nil {
		return fmt.Errorf("disable ONNX Runtime telemetry: %w", err)
	}
	return nil
}

// model is an ONNX model with one image input and one float32 output.
type model struct {
	session *ort.DynamicAdvancedSession
}

func loadModel(path, outputName string, threadCount int) (loaded *model, err error) {
	options, err := ort.NewSessionOptions()
	if err != nil {
		return nil, fmt.Errorf("create session options: %w", err)
	}
	defer func() { err = errors.Join(err, options.Destroy()) }()

	err = errors.Join(
		options.SetIntraOpNumThreads(threadCount),
		// Every input has another shape, so a cached memory pattern would never be reused.
		options.SetMemPattern(false),
		// Spinning threads would take CPU time from other requests.
		options.AddSessionConfigEntry("session.intra_op.allow_spinning", "0"),
	)
	if err != nil {
		return nil, fmt.Errorf("set session options: %w", err)
	}
	session, err := ort.NewDynamicAdvancedSession(path, []string{"x"}, []string{outputName}, options)
	if err != nil {
		return nil, fmt.Errorf("load model %q: %w", path, err)
	}
	return &model{session: session}, nil
}

func (m *model) close() error {
	return m.session.Destroy()
}

// run passes the model's output for input to readOutput, which must not retain the slice.
func (m *model) run(ctx context.Context, input imageTensor, readOutput func([]float32)) (err error) {
	if err := ctx.Err(); err != nil {
		return err
	}
	inputValue, err := ort.NewTensor(ort.NewShape(1, channelCount, int64(input.size.Y), int64(input.size.X)), input.values)
	if err != nil {
		return fmt.Errorf("create input tensor of size %v: %w", input.size, err)
	}
	defer func() { err = errors.Join(err, inputValue.Destroy()) }()

	// Run allocates each output that is nil.
	outputs := []ort.Value{nil}
	if err := m.session.Run([]ort.Value{inputValue}, outputs); err != nil {
		return fmt.Errorf("run model on input of size %v: %w", input.size, err)
	}
	defer func() { err = errors.Join(err, outputs[0].Destroy()) }()

	output, isFloat32 := outputs[0].(*ort.Tensor[float32])
	if !isFloat32 {
		return fmt.Errorf("model output has type %T, expected a float32 tensor", outputs[0])
	}
	readOutput(output.GetData())
	return nil
}

const (
	channelCount  = 3
	bytesPerPixel = 4
)

// imageTensor holds the blue, green and red planes of an image, in that order.
type imageTensor struct {
	size   image.Point
	values []float32
}

// normalization maps a byte of each plane to (byte/255 − mean) / deviation.
type normalization struct {
	mean, deviation [channelCount]float32
}

func buildImageTensor(rgbaPixels []uint8, size image.Point, parameters normalization) imageTensor {
	pixelCount := size.X * size.Y
	values := make([]float32, channelCount*pixelCount)
	for planeIndex := range channelCount {
		plane := values[planeIndex*pixelCount:][:pixelCount]
		byteOffset := channelCount - 1 - planeIndex
		scale := 1 / (255 * parameters.deviation[planeIndex])
		offset := parameters.mean[planeIndex] / parameters.deviation[planeIndex]
		for index := range plane {
			plane[index] = float32(rgbaPixels[index*bytesPerPixel+byteOffset])*scale - offset
		}
	}
	return imageTensor{size: size, values: values}
}
