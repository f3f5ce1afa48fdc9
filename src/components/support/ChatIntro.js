import StateView from '../StateView';

export default function ChatIntro() {
    return (
        <StateView
            icon="chat-processing-outline"
            title="How can we help?"
            message="Ask us anything about Linnet. Our reply will appear right here."
        />
    );
}
