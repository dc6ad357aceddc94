package apitest

import (
	"strings"
	"sync"
	"testing"
)

// Log collects a server's log output and prints it if the test fails. It is safe for concurrent use.
type Log struct {
	mutex   sync.Mutex
	content strings.Builder
}

// NewLog returns an empty Log.
func NewLog(t testing.TB) *Log {
	log := &Log{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server log:\n%s", log)
		}
	})
	return log
}

func (l *Log) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.content.Write(data)
}

func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.content.String()
}

// WaitForText waits until the log contains text.
func (l *Log) WaitForText(t testing.TB, text string) {
	t.Helper()
	WaitUntil(t, "the log contains "+text, func() bool { return strings.Contains(l.String(), text) })
}
