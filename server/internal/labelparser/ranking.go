package labelparser

import (
	"cmp"
	"math"
	"slices"
)

// maxRankedCount bounds the candidates per name, because every pair of them is compared.
const maxRankedCount = 24

// candidate is a phrase in the role of the roaster or of the bean name.
type candidate struct {
	phrase
	name string
	// stem is equal for candidates that are spellings of one name.
	stem  string
	score float64
}

// rankNames returns the readings of the roaster and of the bean name, best first.
func rankNames(rows []*row, options Options) (roasters, beanNames []Field[string]) {
	roasterCandidates, beanCandidates := scoreCandidates(rows)
	roasterCandidates = selectTopCandidates(applyKnownRoasters(roasterCandidates, rows, options.KnownRoasters))
	beanCandidates = selectTopCandidates(applyKnownBeanNames(beanCandidates, options.KnownBeanNames))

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
	return mergeSpellings(roasterCandidates, roasterOdds, totalOdds), mergeSpellings(beanCandidates, beanOdds, totalOdds)
}

func scoreCandidates(rows []*row) (roasters, beanNames []candidate) {
	phrases := listPhrases(rows)
	label := newNameContext(rows, phrases)
	for _, p := range phrases {
		roaster := candidate{p, formatName(slices.Concat(p.tokens, p.findBusinessSuffix())), p.tokens.getRoasterStem(), roasterBaseScore}
		beanName := candidate{p, formatName(p.tokens), p.tokens.getBeanStem(), beanNameBaseScore}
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
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.score, a.score) })
	return candidates[:min(len(candidates), maxRankedCount)]
}

func areInConflict(roaster, beanName candidate) bool {
	return roaster.overlaps(beanName.phrase) || (roaster.stem != "" && roaster.stem == beanName.stem)
}

// mergeSpellings returns one reading per stem, with the summed probability of its candidates.
// They are sorted by score, so the first spelling of a stem is its best.
func mergeSpellings(candidates []candidate, odds []float64, totalOdds float64) []Field[string] {
	var readings []Field[string]
	indexByStem := map[string]int{}
	for index, c := range candidates {
		if _, isListed := indexByStem[c.stem]; !isListed {
			indexByStem[c.stem] = len(readings)
			readings = append(readings, Field[string]{Value: c.name})
		}
		readings[indexByStem[c.stem]].Confidence += odds[index] / totalOdds
	}
	slices.SortStableFunc(readings, func(a, b Field[string]) int { return cmp.Compare(b.Confidence, a.Confidence) })
	return readings
}
