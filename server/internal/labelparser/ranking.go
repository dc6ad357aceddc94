package labelparser

import (
	"cmp"
	"math"
	"slices"
)

const (
	// maxRankedCount bounds the candidates per name, because every pair of them is compared.
	maxRankedCount = 24
	// A candidate below minCandidateScore is not worth offering as an alternative.
	minCandidateScore = -3.5
	// overlapAgreement is the chance that a name is acceptable when an overlapping phrase is the ideal one.
	overlapAgreement = 0.5
	// The bean name's probability is raised to this power, because it understates how often the best
	// reading is right: a bag often has several acceptable names, such as its farm and its grower.
	beanNameCalibration = 0.55
	// Below this OCR confidence, a word that no vocabulary or catalog confirms is usually misspelled.
	minSpellingConfidence = 0.85
)

// candidate is a phrase in the role of the roaster or of the bean name.
type candidate struct {
	phrase
	name string
	// stem is equal for candidates that are spellings of one name.
	stem  string
	score float64
	// isKnown is true when name comes from the catalog.
	isKnown bool
}

func (c candidate) hasReliableSpelling() bool {
	return c.isKnown || !c.tokens.hasUnknownWord() || !slices.ContainsFunc(c.rows, func(r *row) bool {
		return r.Confidence < minSpellingConfidence && r.tokens.hasUnknownWord()
	})
}

// rankNames returns the readings of the roaster and of the bean name, best first.
func (l Label) rankNames(options Options) (roasters, beanNames []Field[string]) {
	roasterCandidates := applyKnownRoasters(slices.Clone(l.roasters), l.rows, options.KnownRoasters)
	roasterCandidates = selectTopCandidates(completePartialRoasters(roasterCandidates, options.OwnRoasters))
	beanCandidates := selectTopCandidates(applyKnownBeanNames(slices.Clone(l.beanNames), options.KnownBeanNames))

	// A pair is as likely as the product of its odds, unless both names would use the same words.
	// The extra last index stands for a name that is not printed.
	roasterOdds, beanOdds := make([]float64, len(roasterCandidates)+1), make([]float64, len(beanCandidates)+1)
	totalOdds := 0.0
	for roasterIndex, roaster := range append(slices.Clip(roasterCandidates), candidate{}) {
		for beanIndex, bean := range append(slices.Clip(beanCandidates), candidate{}) {
			if !areInConflict(roaster, bean) {
				odds := math.Exp(roaster.score + bean.score)
				roasterOdds[roasterIndex] += odds
				beanOdds[beanIndex] += odds
				totalOdds += odds
			}
		}
	}
	beanNames = listReadings(beanCandidates, beanOdds, totalOdds)
	for index, reading := range beanNames {
		beanNames[index].Confidence = calibrateBeanName(reading, beanCandidates)
	}
	return listReadings(roasterCandidates, roasterOdds, totalOdds), beanNames
}

// calibrateBeanName converts the probability of reading, a name among candidates, to its confidence.
func calibrateBeanName(reading Field[string], candidates []candidate) float64 {
	confidence := math.Pow(reading.Confidence, beanNameCalibration)
	if slices.ContainsFunc(candidates, func(c candidate) bool { return c.name == reading.Value && c.hasReliableSpelling() }) {
		return confidence
	}
	return min(confidence, confidenceDoubtful)
}

func scoreCandidates(rows []*row) (roasters, beanNames []candidate) {
	phrases := listPhrases(rows)
	label := newNameContext(rows, phrases)
	for _, p := range phrases {
		roaster := candidate{phrase: p, name: formatRoasterName(p), stem: p.tokens.getRoasterStem(), score: roasterBaseScore}
		beanName := candidate{phrase: p, name: formatBeanName(p), stem: p.tokens.getBeanStem(), score: beanNameBaseScore}
		for _, s := range signals {
			value := s.measure(p, label)
			roaster.score += s.roasterWeight * value
			beanName.score += s.beanNameWeight * value
		}
		roasters, beanNames = append(roasters, roaster), append(beanNames, beanName)
	}
	return roasters, beanNames
}

func selectTopCandidates(candidates []candidate) []candidate {
	candidates = slices.DeleteFunc(candidates, func(c candidate) bool { return c.score < minCandidateScore })
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.score, a.score) })
	return candidates[:min(len(candidates), maxRankedCount)]
}

// areInConflict reports whether the bean name is the roaster's words or a copy of them, possibly misread.
func areInConflict(roaster, beanName candidate) bool {
	isCopy := roaster.stem != "" && computeSimilarity(roaster.stem, beanName.stem) >= minLegibleSimilarity
	return isCopy || roaster.overlaps(beanName.phrase)
}

// listReadings returns the names of candidates, which are sorted by score, with their probabilities.
// The best spelling of a stem collects the probability of the other spellings, and a share of that
// of longer and shorter phrases on the same words.
func listReadings(candidates []candidate, odds []float64, totalOdds float64) []Field[string] {
	var readings []Field[string]
	for index, c := range candidates {
		sum := odds[index]
		isBestSpelling := slices.IndexFunc(candidates, func(other candidate) bool { return other.stem == c.stem }) == index
		if isBestSpelling {
			for otherIndex := index + 1; otherIndex < len(candidates); otherIndex++ {
				sum += measureAgreement(c, candidates[otherIndex]) * odds[otherIndex]
			}
		}
		readings = append(readings, Field[string]{c.name, min(sum/totalOdds, 1)})
	}
	slices.SortStableFunc(readings, func(a, b Field[string]) int { return cmp.Compare(b.Confidence, a.Confidence) })
	return readings
}

func measureAgreement(a, b candidate) float64 {
	switch {
	case a.stem == b.stem:
		return 1
	case a.overlaps(b.phrase):
		return overlapAgreement
	default:
		return 0
	}
}
